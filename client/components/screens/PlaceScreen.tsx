import { goBack } from "@/hooks/navigation";

import { Column } from "../bases/Column";
import { CentreChooser } from "../forms/CentreChooser";
import { Page } from "../header/Page";

export function PlaceScreen() {
  return (
    <Page title="Search near" isWhite>
      <Column>
        <CentreChooser onChosen={goBack} />
      </Column>
    </Page>
  );
}
