// React reports an uncaught render error through this global. Without it, Jest discards the error.
globalThis.reportError = (error) => console.error(error);
