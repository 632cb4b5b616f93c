import { accountModule } from "./account/module";
import { authModule } from "./auth/module";
import { couponsModule } from "./coupons/module";
import { devicesModule } from "./devices/module";
import { directoryModule } from "./directory/module";
import { dutyModule } from "./duty/module";
import { editorPicksModule } from "./editor-picks/module";
import { backupModule } from "./backup/module";
import { httpModule } from "./http/module";
import { importsModule } from "./imports/module";
import { loyaltyModule } from "./loyalty/module";
import { menuModule } from "./menu/module";
import type { Module } from "./module";
import { noticesModule } from "./notices/module";
import { operatorModule } from "./operator/module";
import { ordersModule } from "./orders/module";
import { ownerModule } from "./owner/module";
import { photosModule } from "./photos/module";
import { reportModule } from "./report/module";
import { reviewsModule } from "./reviews/module";
import { storesModule } from "./stores/module";
import { teamModule } from "./team/module";
import { waitlistModule } from "./waitlist/module";

export const modules: Module[] = [
  httpModule,
  authModule,
  accountModule,
  operatorModule,
  backupModule,
  storesModule,
  photosModule,
  directoryModule,
  editorPicksModule,
  // Before the notices, so that one pass over the due work also sends what a payment queued.
  ordersModule,
  noticesModule,
  loyaltyModule,
  waitlistModule,
  importsModule,
  reportModule,
  teamModule,
  devicesModule,
  menuModule,
  couponsModule,
  reviewsModule,
  dutyModule,
  ownerModule,
];
