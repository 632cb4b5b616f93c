import type { CouponTerms } from "@store-stamp/contract/coupons/coupon";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import Text from "@/components/ui/Text";
import Touchable from "@/components/ui/Touchable";

import { conditionsText, discountText } from "./couponText";

interface CouponRowProps {
  coupon: CouponTerms;
  /** A line above it, such as whose coupon it is. */
  caption?: string;
  /** In place of its minimum spend and period. */
  detail?: string;
  /** It can no longer be claimed or used. */
  ended?: boolean;
  /** A customer's row leads to its store. */
  opensStore?: boolean;
  /** At the right: a button or a badge. */
  children?: ReactNode;
}

export default function CouponRow({
  coupon,
  caption,
  detail,
  ended,
  opensStore,
  children,
}: CouponRowProps) {
  const facts = (
    <>
      {caption ? <Text variant="caption">{caption}</Text> : null}
      <Text variant="section" color={ended ? "muted" : "brand"}>
        {discountText(coupon)}
      </Text>
      <Text variant="strong" color={ended ? "muted" : "ink"}>
        {coupon.title}
      </Text>
      <Text variant="caption">{detail ?? conditionsText(coupon)}</Text>
    </>
  );
  return (
    <View className="flex-row items-center gap-3 py-3.5">
      {opensStore ? (
        <Touchable
          role="link"
          onPress={() => router.push(`/store/${coupon.storeId}`)}
          className="flex-1"
        >
          {facts}
        </Touchable>
      ) : (
        <View className="flex-1">{facts}</View>
      )}
      {children}
    </View>
  );
}
