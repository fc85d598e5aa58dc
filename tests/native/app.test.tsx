import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import Constants from "expo-constants";
import { Linking, RefreshControl } from "react-native";
import { Presets } from "react-native-pulsar";
import sharp from "sharp";

import { toLocalPath } from "../device/doubles/expoFileSystem";
import { shareRequests } from "../device/doubles/expoSharing";
import { removeSystemPhoto, systemLibrary } from "../device/doubles/systemLibrary";
import { drawBurst } from "../support/drawImages";
import { addPhoto, launchApp } from "./support/launchApp";

const EXPECTED_LABELS = [2023, 2022, 2021].map((year) =>
  expect.stringContaining(`Photo from 8 January ${year}`),
);

async function addPhotos() {
  return [
    await addPhoto("a.jpg", "2021-01-08T10:00:00Z"),
    await addPhoto("b.jpg", "2022-01-08T10:00:00Z"),
    await addPhoto("c.jpg", "2023-01-08T10:00:00Z"),
    await addPhoto("yesterday.jpg", "2023-01-07T10:00:00Z"),
  ];
}

function listPhotoLabels() {
  return screen
    .queryAllByRole("button", { name: /^Photo from/ })
    .map((button) => button.props.accessibilityLabel);
}

async function expectEachYearOnce() {
  await waitFor(() => expect(listPhotoLabels()).toEqual(EXPECTED_LABELS));
  const headings = screen.getAllByRole("heading", { name: /ago · / });
  expect(headings).toHaveLength(3);
  expect(headings[0]).toHaveTextContent("4 years ago · 2023");
}

async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole("button", { name }));
}

async function expectHeading(name: string) {
  await waitFor(() => expect(screen.getByRole("heading", { name })).toBeOnTheScreen());
}

describe("Welcome", () => {
  test("appears before any permission prompt", async () => {
    systemLibrary.access = "undetermined";
    await launchApp();
    await expectHeading("This day, every year");
    expect(systemLibrary.promptCount).toBe(0);
  });

  test("acceptance check 1: granting access shows three year groups", async () => {
    systemLibrary.access = "undetermined";
    await addPhotos();
    await launchApp();
    await pressButton("Continue");
    await expectEachYearOnce();
  });

  test("opens the system settings after access is denied", async () => {
    systemLibrary.access = "denied";
    await launchApp();
    await pressButton("Open Settings");
    await waitFor(() => expect(Linking.openSettings).toHaveBeenCalledTimes(1));
  });
});

describe("Today", () => {
  test("pulling to refresh three times during the first scan shows each year and photo once", async () => {
    await addPhotos();
    let resumeListing = () => {};
    systemLibrary.listingGate = new Promise<void>((resolve) => (resumeListing = resolve));
    await launchApp();
    await screen.findByRole("button", { name: "Settings" });

    const getRefreshControl = () => screen.UNSAFE_getByType(RefreshControl);
    for (let pullCount = 0; pullCount < 3; pullCount += 1) {
      fireEvent(getRefreshControl(), "refresh");
      await waitFor(() => expect(getRefreshControl().props.refreshing).toBe(true));
    }
    expect(listPhotoLabels()).toEqual([]);
    resumeListing();

    await waitFor(() => expect(getRefreshControl().props.refreshing).toBe(false));
    await expectEachYearOnce();
  });

  test("a photo deleted outside the app loses its group", async () => {
    const [oldestPhoto] = await addPhotos();
    await launchApp();
    await expectEachYearOnce();
    removeSystemPhoto(oldestPhoto.id);
    await waitFor(() => expect(listPhotoLabels()).toEqual(EXPECTED_LABELS.slice(0, 2)));
  });

  test("acceptance check 3: a burst of 8 is decoded, scored and shown as one frame", async () => {
    for (const [index, image] of (await drawBurst(1, 8)).entries()) {
      await addPhoto(`frame-${index}.jpg`, `2020-01-08T10:00:00.${index}00Z`, image);
    }
    await launchApp();
    await screen.findByRole("button", { name: "7 left out" });
    expect(listPhotoLabels()).toHaveLength(1);
  });

  test("a long press plays one haptic impact", async () => {
    await addPhotos();
    await launchApp();
    fireEvent(await screen.findByRole("button", { name: /January 2022/ }), "longPress");
    expect(Presets.System.impactMedium).toHaveBeenCalledTimes(1);
  });
});

describe("Memory detail", () => {
  beforeEach(async () => {
    await addPhotos();
    await launchApp();
    await expectEachYearOnce();
    await pressButton(/^Photo from 8 January 2021/);
  });

  test("shows the tapped memory", async () => {
    await expectHeading("6 years ago");
  });

  test("a widget link replaces the open viewer", async () => {
    await expectHeading("6 years ago");
    const [, handleLink] = jest.mocked(Linking.addEventListener).mock.lastCall;
    await act(() => handleLink({ url: "perennial:///open?id=missing&date=2027-01-08" }));
    await expectHeading("4 years ago");
    await pressButton("Close");
    await waitFor(() =>
      expect(screen.queryByLabelText("Memory", { includeHiddenElements: true })).toBeNull(),
    );
  });

  test("Share photo passes a JPEG file to the share sheet", async () => {
    await pressButton("Share photo");
    await waitFor(() => expect(shareRequests).toHaveLength(1));
    expect(await sharp(toLocalPath(shareRequests[0].url)).metadata()).toMatchObject({
      format: "jpeg",
    });
  });

  test("Share framed shows its preview", async () => {
    await pressButton("Share framed");
    expect(await screen.findByLabelText("Framed photo from 2021")).toBeOnTheScreen();
  });

  test("Hide forever removes the memory from Today", async () => {
    await pressButton("Hide forever");
    await screen.findByRole("button", { name: "Undo" });
    await pressButton("Close");
    await waitFor(() => expect(listPhotoLabels()).toEqual(EXPECTED_LABELS.slice(0, 2)));
  });
});

describe("Keep", () => {
  afterEach(() => {
    Constants.expoConfig.extra = {};
  });

  test("it offers no purchase in a build with no backend URL", async () => {
    await launchApp();
    await pressButton("Keep");
    await expectHeading("Keep isn’t available in this version");
  });

  test("it sells the subscription at the store's price", async () => {
    Constants.expoConfig.extra = { backendUrl: "https://keep.example.com" };
    await launchApp();
    await pressButton("Keep");
    expect(await screen.findByText(/19,99\s€ a year/)).toBeOnTheScreen();
    await pressButton("Subscribe");
    expect(await screen.findByText("You’re subscribed")).toBeOnTheScreen();
  });
});

test.each([
  ["settings", "Settings"],
  ["settings/filter", "Filter"],
  ["settings/hidden", "Hidden photos"],
  ["settings/mute", "Mute dates"],
  ["settings/reminder", "Reminder"],
  ["settings/privacy", "Privacy"],
  ["settings/credits", "Credits"],
  ["keep", "Keep"],
  ["import", "Import"],
  ["left-out", "Left out today"],
  ["calendar", "Other days"],
])("the route /%s renders", async (routePath, heading) => {
  await launchApp(`perennial:///${routePath}`);
  await expectHeading(heading);
});
