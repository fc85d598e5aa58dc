import type { ExportPicker, ExportSelection, PickedFile } from "../../src/ports/exportPicker";

function toPickedFile(file: File): PickedFile {
  return {
    path: file.webkitRelativePath || file.name,
    byteCount: file.size,
    readBytes: async (offset, length) =>
      new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
  };
}

function showFileChooser(isDirectory: boolean): Promise<ExportSelection | null> {
  const input = document.createElement("input");
  input.type = "file";
  input.multiple = true;
  input.webkitdirectory = isDirectory;
  input.hidden = true;
  document.body.append(input);

  return new Promise<ExportSelection | null>((resolve) => {
    input.addEventListener("cancel", () => resolve(null));
    input.addEventListener("change", () =>
      resolve({ files: Array.from(input.files ?? [], toPickedFile), release: async () => {} }),
    );
    input.click();
  }).finally(() => input.remove());
}

export function createBrowserExportPicker(): ExportPicker {
  return { pickFiles: () => showFileChooser(false), pickDirectory: () => showFileChooser(true) };
}
