import { returnTo } from "@/hooks/navigation";

import { Blank } from "../bases/Blank";
import { Button } from "../bases/Button";
import { Page } from "../header/Page";

export function NotFoundScreen() {
  return (
    <Page title="Not found">
      <Blank
        icon="help-outline"
        title="There's no page here"
        message="The link may be mistyped or cut short."
      >
        <Button label="See deals nearby" onPress={() => returnTo("/")} />
      </Blank>
    </Page>
  );
}
