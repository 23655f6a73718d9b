import { unblockPoster } from "@/actions/marks";
import { useBlockedPosters } from "@/hooks/marks/useMarkedDeals";

import { EmptyView } from "../../bases/EmptyView";
import { LongList } from "../../bases/LongList";
import { PersonCard } from "../../cards/PersonCard";
import { Page } from "../../layout/Page";
import { MembersOnly } from "../MembersOnly";

function BlockedPosters() {
  const { posters, ...source } = useBlockedPosters();
  return (
    <LongList
      items={posters}
      keyOf={({ id }) => id}
      source={source}
      renderRow={(person) => (
        <PersonCard person={person} action="Unblock" onAction={() => unblockPoster(person)} />
      )}
      empty={
        <EmptyView
          icon="people-outline"
          title="No blocked users"
          message="Block a poster from one of their deals, and they are listed here."
        />
      }
    />
  );
}

export function BlockedScreen() {
  return (
    <Page title="Blocked users">
      <MembersOnly to="block posters">{() => <BlockedPosters />}</MembersOnly>
    </Page>
  );
}
