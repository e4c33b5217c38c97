import { router, type Href } from "expo-router";
import { hasTide } from "@/core/tides/engine";
import type { Port } from "@/features/ports/port";
import { useSettings } from "@/features/settings/hooks/useSettings";
import { CardList } from "@/ui/Card";
import { ListRow } from "@/ui/ListRow";
import { Section } from "@/ui/Section";

/** The ways to calibrate a port. Without Pro, each leads to Upgrade. */
export function Calibration({ port }: { port: Port }) {
  const { isPro } = useSettings();
  const params = { id: port.id };
  const open = (href: Href) => router.navigate(isPro ? href : "/upgrade", { withAnchor: true });

  return (
    <Section title={`Calibrate ${port.name}`} detail={isPro ? undefined : "Part of Ebbmark Pro."}>
      <CardList>
        {hasTide(port) && (
          <ListRow
            icon={isPro ? "match" : "lock"}
            title="Match my tide table"
            detail="Type a few tides from a table that you trust"
            onPress={() => open({ pathname: "/ports/[id]/match", params })}
          />
        )}
        <ListRow
          icon={isPro ? "edit" : "lock"}
          title="Edit the constants"
          detail="Type or paste verified ones"
          onPress={() => open({ pathname: "/ports/[id]", params })}
        />
      </CardList>
    </Section>
  );
}
