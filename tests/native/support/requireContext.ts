import { readdirSync } from "node:fs";
import path from "node:path";

export function createContext(baseDirectory: string, relativePath: string) {
  const directory = path.resolve(baseDirectory, relativePath);
  const loadModule = (key: string) => require(path.join(directory, key));
  const listKeys = () =>
    readdirSync(directory, { recursive: true, encoding: "utf8" })
      .filter((filePath) => /\.tsx?$/.test(filePath))
      .map((filePath) => `./${filePath}`);
  return Object.assign(loadModule, { keys: listKeys });
}
