require("tsx/cjs");

const { parentPort } = require("node:worker_threads");

const { expose } = require("comlink");
const createEndpoint = require("comlink/dist/umd/node-adapter");

const { createNodeInference } = require("../../../dev/scoring/nodeInference");

expose(createNodeInference(), createEndpoint(parentPort));
