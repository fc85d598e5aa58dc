import { renderAsync } from "@testing-library/react-native";
import { registerRootComponent } from "expo";
import { getLinkingURL } from "expo-linking";
import { Linking } from "react-native";

import { fileSystem } from "../../device/doubles/expoFileSystem";
import { addSystemPhoto } from "../../device/doubles/systemLibrary";
import { writePhotoFile } from "../../support/photoFiles";

/** Adds a real JPEG to the system library. `takenAt` is an ISO timestamp. */
export async function addPhoto(fileName: string, takenAt: string, image?: Uint8Array) {
  const imagePath = await writePhotoFile(fileSystem.rootDirectory, { fileName, image });
  return addSystemPhoto({ fileName, imagePath, createdAt: Date.parse(takenAt) });
}

/** Renders the component that the production entry registers. `url` is the launching deep link. */
export async function launchApp(url: string | null = null) {
  jest.mocked(getLinkingURL).mockReturnValue(url);
  jest.mocked(Linking.getInitialURL).mockResolvedValue(url);
  require("../../../index");
  const [[RootComponent]] = jest.mocked(registerRootComponent).mock.calls;
  await renderAsync(<RootComponent />);
}
