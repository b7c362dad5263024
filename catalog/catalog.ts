import {
  catalogCardSchema,
  rewardCurrencySchema,
  type CatalogCard,
  type RewardCurrency,
} from "@/domain/schemas/catalog";

import americanExpressCards from "./cards/american-express.json";
import appleCards from "./cards/apple.json";
import bankOfAmericaCards from "./cards/bank-of-america.json";
import barclaysCards from "./cards/barclays.json";
import biltCards from "./cards/bilt.json";
import capitalOneCards from "./cards/capital-one.json";
import chaseCards from "./cards/chase.json";
import citiCards from "./cards/citi.json";
import discoverCards from "./cards/discover.json";
import fidelityCards from "./cards/fidelity.json";
import hsbcCards from "./cards/hsbc.json";
import navyFederalCards from "./cards/navy-federal.json";
import penfedCards from "./cards/penfed.json";
import robinhoodCards from "./cards/robinhood.json";
import usBankCards from "./cards/us-bank.json";
import wellsFargoCards from "./cards/wells-fargo.json";
import rewardCurrencies from "./reward-currencies.json";

/** Date of the newest source that the catalogue was compiled from. */
export const CATALOG_DATE = "2027-01-01";

/** Every bundled card in display order, with amounts in cents. */
export const CATALOG: readonly CatalogCard[] = catalogCardSchema
  .array()
  .parse([
    ...americanExpressCards,
    ...chaseCards,
    ...capitalOneCards,
    ...citiCards,
    ...appleCards,
    ...bankOfAmericaCards,
    ...barclaysCards,
    ...biltCards,
    ...discoverCards,
    ...fidelityCards,
    ...hsbcCards,
    ...navyFederalCards,
    ...penfedCards,
    ...robinhoodCards,
    ...usBankCards,
    ...wellsFargoCards,
  ]);

export const REWARD_CURRENCIES: readonly RewardCurrency[] = rewardCurrencySchema
  .array()
  .parse(rewardCurrencies);

export const POPULAR_CARD_IDS: readonly string[] = [
  "amex-platinum",
  "amex-gold",
  "chase-sapphire-reserve",
  "capital-one-venture-x",
];
