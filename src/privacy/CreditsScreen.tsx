import { useMutation } from "@tanstack/react-query";
import { openURL } from "expo-linking";
import type { ReactNode } from "react";

import type { RowProps } from "../components/Row";
import { LinkRow, Row, RowGroup } from "../components/Row";
import { Screen } from "../components/Screen";
import { Section } from "../components/Section";

/** For data whose license asks for a link to its source. */
function SourceRow({ url, ...rowProps }: RowProps & { url: string }): ReactNode {
  const { mutate: openSource } = useMutation({ mutationFn: () => openURL(url) });
  return (
    <LinkRow {...rowProps} trailingIcon="arrow-top-right-on-square" onPress={() => openSource()} />
  );
}

export function CreditsScreen(): ReactNode {
  return (
    <Screen title="Credits">
      <Section title="Type and icons">
        <RowGroup>
          <Row
            title="Geist and Geist Mono"
            value="OFL 1.1"
            description="The Geist Project Authors"
          />
          <Row title="Patrick Hand" value="OFL 1.1" description="Patrick Wagesreiter" />
          <Row title="Heroicons" value="MIT" description="Tailwind Labs" />
        </RowGroup>
      </Section>
      <Section title="Models">
        <RowGroup>
          <Row
            title="BlazeFace"
            value="Apache 2.0"
            description="Finds faces. From Google’s MediaPipe."
          />
          <Row
            title="MobileNetV2"
            value="Apache 2.0, MIT"
            description="Helps to spot clutter. By Google, trained on ImageNet, with the weights from Infinite Red’s NSFWJS."
          />
        </RowGroup>
      </Section>
      <Section
        title="Training photos"
        footer="The filter learned from these photos. None of them is in the app."
      >
        <RowGroup>
          <Row
            title="Flickr8k"
            description="Micah Hodosh, Peter Young and Julia Hockenmaier, with photos by Flickr users"
          />
          <Row
            title="Pixabay photos"
            description="Pixabay contributors, collected by yavuzceliker"
          />
          <Row title="SROIE receipts" description="Zheng Huang and others, for ICDAR 2019" />
          <Row title="Handwritten pages" description="Bretislav Hajek" />
          <Row title="Photos of screens" description="Collected by DEVANSH263" />
        </RowGroup>
      </Section>
      <Section title="Places and time zones">
        <RowGroup>
          <SourceRow
            url="https://www.geonames.org/"
            title="GeoNames"
            value="CC BY 4.0"
            description="Place names from geonames.org, with districts merged into their cities."
          />
          <Row title="Natural Earth" value="Public domain" description="Coastlines." />
          <Row
            title="country-coder"
            value="ISC"
            description="Borders, from the Rapid editor’s contributors."
          />
          <SourceRow
            url="https://www.openstreetmap.org/copyright"
            title="Time zone boundaries"
            value="ODbL"
            description="Evan Siroky’s timezone-boundary-builder, through tz-lookup. © OpenStreetMap contributors."
          />
        </RowGroup>
      </Section>
    </Screen>
  );
}
