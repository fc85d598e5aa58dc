import { exportWebBuild } from "./exportWebBuild";

export default async function setUpWebBuild() {
  // The workers inherit the variable.
  process.env.WEB_BUILD_DIRECTORY = await exportWebBuild();
}
