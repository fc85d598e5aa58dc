import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { AppText } from "../components/AppText";
import { LinkRow, Row, RowGroup } from "../components/Row";
import { Screen } from "../components/Screen";
import { Section } from "../components/Section";
import { useServices } from "../hooks/useServices";

/** docs/privacy.md names the code behind each statement. Change them together. */
export function PrivacyScreen(): ReactNode {
  const { system } = useServices().ports;
  const { mutate: openSettings } = useMutation({ mutationFn: () => system.openSettings() });
  return (
    <Screen title="Privacy">
      <AppText variant="lead">
        Perennial finds your memories on this phone. There are no ads, no analytics and no tracking,
        and nothing is sold.
      </AppText>
      <Section title="On this phone">
        <RowGroup>
          <Row
            icon="photo"
            title="Your photos"
            description="Perennial reads their dates and looks for clutter, bursts and faces, with no connection. It counts faces, and never works out who someone is."
          />
          <Row
            icon="map-pin"
            title="Places"
            description="Names come from a list inside the app. No map service is asked."
          />
          <Row
            icon="arrow-down-tray"
            title="Imports"
            description="An export is read here, and its photos are stored inside the app. Perennial never signs in to your other accounts."
          />
          <Row
            icon="bell"
            title="Reminder and widget"
            description="Your phone delivers the reminder by itself, and it never shows a photo. The iPhone widget does show one, to anyone who sees your Home Screen."
          />
        </RowGroup>
      </Section>
      <Section
        title="Only when you choose"
        footer="Unless you use Keep or send a report, Perennial never contacts our server."
      >
        <RowGroup>
          <Row
            icon="arrow-up-tray"
            title="Sharing"
            description="The app you pick gets the picture, without its location, time or camera details. The file is named after its year."
          />
          <Row
            icon="cloud"
            title="Keep copies"
            description="With Keep, each memory that appears on Today, imports included, is copied to our server at up to 1600 pixels. Its time, file name, size and filter scores go with it, and its exact location if a place is shown. Screenshots, and anything the Strict filter takes for a receipt, document or screen, are never uploaded. An export may not say that a picture was a screenshot; then only the filter judges it."
          />
          <Row
            icon="lock-closed"
            title="Your Keep account"
            description="We store your email, a hash of your password and your subscription’s status, never your payment details. Copies travel encrypted, but they aren’t end-to-end encrypted."
          />
          <Row
            icon="trash"
            title="Deleting from Keep"
            description="Hiding a memory deletes its cloud copy once you’re online and signed in. Deleting your account deletes them all."
          />
          <Row
            icon="exclamation-triangle"
            title="Crash reports"
            description="One is sent only when you tap Send report. It says which error happened where in our code, and your app and system versions. We delete it after 90 days."
          />
        </RowGroup>
      </Section>
      <Section title="Your phone’s own services">
        <RowGroup>
          <Row
            icon="archive-box"
            title="Backups"
            description="If your phone backs up to iCloud or Google, that can include Perennial’s data: your settings, what you hid, your photos’ dates and locations, imported photos and some Keep copies. We can’t see those backups."
          />
          <Row
            icon="device-phone-mobile"
            title="iCloud Photos"
            description="If an original is only in iCloud, your iPhone downloads it when you open or share that memory, or when Keep copies it."
          />
        </RowGroup>
      </Section>
      <RowGroup>
        <LinkRow
          icon="cog-6-tooth"
          title="Change what Perennial can access"
          trailingIcon="arrow-top-right-on-square"
          onPress={() => openSettings()}
        />
      </RowGroup>
    </Screen>
  );
}
