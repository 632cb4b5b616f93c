// Before the contract, because zod reads its settings when a schema is declared.
import "@/utils/configureZod";
import "@/services/i18n";
import "@store-stamp/contract/auth/endpoints";
import "@store-stamp/contract/devices/endpoints";
import "@store-stamp/contract/menu/cartEndpoints";
import "@store-stamp/contract/menu/menuEndpoints";
import "@store-stamp/contract/orders/endpoints";
import "@store-stamp/contract/waitlist/endpoints";
