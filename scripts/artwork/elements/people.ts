import type { Color, Gradient } from "../paint";
import { createLinearGradient, mixColors } from "../paint";
import type { Placement } from "../svg";
import { fillBox, fillEllipse, fillPath, transformGroup, strokePath } from "../svg";

export interface Person {
  topColor: Color;
  legColor?: Color;
  skinColor?: Color;
  hairColor?: Color;
  hatColor?: Color;
  backpackColor?: Color;
  hasLongHair?: boolean;
  hasDress?: boolean;
  rightArm?: keyof typeof RIGHT_ARMS;
}

const DEFAULT_SKIN_COLOR = "#cf8f68";
const DEFAULT_LEG_COLOR = "#2c3550";

const RIGHT_ARMS = {
  lowered: { sleeve: "M8 -78Q12.5 -72 13 -62", forearm: "M13 -62L13 -49" },
  extended: { sleeve: "M8 -78Q13 -73 16 -64", forearm: "M16 -64L25 -53" },
  raised: { sleeve: "M8 -78Q15 -81 19 -88", forearm: "M19 -88L24 -101" },
};

function createFabricPaint(color: Color): Gradient {
  return createLinearGradient(
    [-12, 0],
    [14, 0],
    [mixColors(color, "#fff0d0", 0.12), color, mixColors(color, "#2a2048", 0.28)],
  );
}

/** Seen from behind, with the origin at the base of the neck. */
function drawHead({
  skinColor = DEFAULT_SKIN_COLOR,
  hairColor = "#33211f",
  hatColor,
  hasLongHair,
}: Person): string {
  const hair = hasLongHair
    ? "M-6.4 -10C-7 -19 7 -19 6.4 -10C6 -4 10 2 7 9Q1 12 -5 8C-9 3 -6 -4 -6.4 -10Z"
    : "M-6 -10C-7.5 -19 7 -19.5 6.2 -11L3.6 -9 2.6 -4.4Q-5 -2 -6 -10Z";
  return [
    fillBox([-2.3, -5, 4.6, 6], skinColor, 2),
    fillEllipse([0.4, -9], 5.5, 6.5, skinColor),
    fillPath(hair, hairColor),
    hatColor
      ? fillPath(
          "M-13 -10Q-10 -13 -6.4 -14C-6 -21 6 -21 6.4 -14.5Q11 -14 13 -12Q0 -6 -13 -10Z",
          hatColor,
        ) + strokePath("M-6 -13.5Q0 -12 6 -14", "#5a302899", 1.4)
      : "",
  ].join("");
}

/** Seen from behind, 100 tall, with the origin between the feet. */
export function drawStandingPerson(placement: Placement, person: Person): string {
  const {
    topColor,
    backpackColor,
    hasDress,
    skinColor = DEFAULT_SKIN_COLOR,
    legColor = DEFAULT_LEG_COLOR,
  } = person;
  const rightArm = RIGHT_ARMS[person.rightArm ?? "lowered"];
  const legs = hasDress
    ? fillPath(
        "M-7 -34Q-7.5 -18 -4.6 -2H-2Q-1 -18 -1 -34ZM1 -34Q1 -18 3.4 -4H6Q8 -20 7 -34Z",
        skinColor,
      )
    : fillPath("M-9 -52Q-9.5 -28 -7 -2H-2.4L0 -38 3.4 -4H8Q10 -28 9 -52Z", legColor);
  const torso = hasDress
    ? "M-9 -80Q0 -85 9 -80L6.5 -62Q14 -46 18 -28Q2 -21 -14 -27Q-12 -46 -6.5 -62Z"
    : "M-10 -80Q0 -85.5 10 -80Q9 -62 10.4 -48Q0 -45 -10.4 -48Q-9 -62 -10 -80Z";
  return transformGroup(placement, [
    legs,
    strokePath("M-5.5 -1h2.5M4.5 -3h2.5", "#2a2026", 3.2),
    strokePath(`M-13 -62L-12.5 -49${rightArm.forearm}`, skinColor, 3.7),
    strokePath("M-8 -78Q-12.5 -72 -13 -62", topColor, 5.4),
    strokePath(rightArm.sleeve, mixColors(topColor, "#2a2048", 0.18), 5.4),
    fillPath(torso, createFabricPaint(topColor)),
    backpackColor
      ? fillBox([-8, -79, 16, 25], createFabricPaint(backpackColor), 5) +
        fillBox([-5, -66, 10, 8], "#00000026", 2)
      : "",
    transformGroup({ x: 0, y: -83 }, [drawHead(person)]),
  ]);
}

/** Seen from behind and facing right, 56 tall, with the origin on the seat. */
export function drawSeatedPerson(placement: Placement, person: Person): string {
  return transformGroup(placement, [
    strokePath("M4 -5L21 -17 29 -3", person.legColor ?? DEFAULT_LEG_COLOR, 7.5),
    strokePath("M8 -33Q14 -22 22 -21", mixColors(person.topColor, "#2a2048", 0.2), 5.6),
    fillPath(
      "M-8 -36Q2 -41 10 -36Q13 -18 11 -1Q0 3 -12 -1Q-15 -24 -8 -36Z",
      createFabricPaint(person.topColor),
    ),
    transformGroup({ x: 1.5, y: -38, rotation: 5 }, [drawHead(person)]),
  ]);
}
