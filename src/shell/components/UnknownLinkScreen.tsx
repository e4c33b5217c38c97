import { MissingScreen } from "@/ui/MissingScreen";

export function UnknownLinkScreen() {
  return <MissingScreen title="No such screen" message="That link leads nowhere in Ebbmark." />;
}
