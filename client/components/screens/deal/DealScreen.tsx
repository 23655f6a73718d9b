import { Page } from "../../header/Page";
import { DealDetails } from "./DealDetails";
import { WithRoutedDeal } from "./WithRoutedDeal";

export function DealScreen() {
  return (
    <Page title="Deal" isWhite>
      <WithRoutedDeal>{(detail) => <DealDetails key={detail.deal.id} {...detail} />}</WithRoutedDeal>
    </Page>
  );
}
