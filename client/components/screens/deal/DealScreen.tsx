import { Page } from "../../layout/Page";
import { DealDetails } from "./DealDetails";
import { DealFromRoute } from "./DealFromRoute";

export function DealScreen() {
  return (
    <Page title="Deal" isWhite>
      <DealFromRoute>{(detail) => <DealDetails key={detail.deal.id} {...detail} />}</DealFromRoute>
    </Page>
  );
}
