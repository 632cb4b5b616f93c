export const paymentMethods = ["card", "vaccount", "mobile"] as const;
export type PaymentMethod = (typeof paymentMethods)[number];

/** A paid order only moves forward through these, and may skip some. */
export const orderSteps = ["paid", "accepted", "preparing", "ready", "picked_up"] as const;
export type OrderStep = (typeof orderSteps)[number];

/** A paid order that is called off is `cancelled` until the gateway confirms its refund. */
export const orderStates = ["pending_payment", ...orderSteps, "cancelled", "refunded"] as const;
export type OrderState = (typeof orderStates)[number];

export const cancelReasons = ["customer", "store", "declined", "unpaid"] as const;
export type CancelReason = (typeof cancelReasons)[number];
