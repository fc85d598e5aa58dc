import type { ReactNode } from "react";

import { Notice } from "../../components/Notice";
import type { ImportProblem } from "../importProblem";
import { describeProblem } from "../importText";

export function ProblemNotices({ problems }: { problems: readonly ImportProblem[] }): ReactNode {
  return problems
    .map(describeProblem)
    .map((text) => <Notice key={text.message} icon="exclamation-triangle" {...text} />);
}
