import { returnTo } from "@/services/navigation";

import { Button } from "../bases/Button";
import { EmptyView } from "../bases/EmptyView";
import { Page } from "../layout/Page";

export function NotFoundScreen() {
  return (
    <Page title="Not found">
      <EmptyView
        icon="help-outline"
        title="There's no page here"
        message="The link may be mistyped or cut short."
      >
        <Button label="See deals nearby" onPress={() => returnTo("/")} />
      </EmptyView>
    </Page>
  );
}
