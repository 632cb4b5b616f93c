import type { SavedContent } from "@store-stamp/contract/menu/cart";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import ArticleSheet from "@/components/menu/ArticleSheet";
import Row from "@/components/ui/Row";
import RowsCard from "@/components/ui/RowsCard";
import type { Cart } from "@/hooks/menu/useCart";

interface SavedContentCardProps {
  cart: Cart;
}

export default function SavedContentCard({ cart }: SavedContentCardProps) {
  const { t } = useTranslation();
  const [open, setOpen] = useState<SavedContent>();
  return (
    <>
      {cart.content.length > 0 && (
        <RowsCard title={t("cart.savedContent")}>
          {cart.content.map((article) => (
            <Row
              key={article.id}
              icon="bookmark-outline"
              title={article.title}
              subtitle={t(`menu.kinds.${article.kind}`)}
              onPress={() => setOpen(article)}
            />
          ))}
        </RowsCard>
      )}
      {open && (
        <ArticleSheet
          storeId={cart.storeId}
          cart={cart}
          article={open}
          onClose={() => setOpen(undefined)}
        />
      )}
    </>
  );
}
