import { goBack } from "@/services/navigation";

import { ScrollColumn } from "../bases/ScrollColumn";
import { CentreChooser } from "../forms/CentreChooser";
import { Page } from "../layout/Page";

export function PlaceScreen() {
  return (
    <Page title="Search near" isWhite>
      <ScrollColumn>
        <CentreChooser onChosen={goBack} />
      </ScrollColumn>
    </Page>
  );
}
