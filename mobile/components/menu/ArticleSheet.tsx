import type { SavedContent } from "@store-stamp/contract/menu/cart";
import { getArticle } from "@store-stamp/contract/menu/menuEndpoints";
import { useTranslation } from "react-i18next";

import CartProblems from "@/components/cart/CartProblems";
import Photo from "@/components/photos/Photo";
import QueryState from "@/components/ui/QueryState";
import Sheet from "@/components/ui/Sheet";
import Text from "@/components/ui/Text";
import { useApiQuery } from "@/hooks/api/useApiQuery";
import type { Cart } from "@/hooks/menu/useCart";

import SaveArticleButton from "./SaveArticleButton";

interface ArticleSheetProps {
  storeId: string;
  article: SavedContent;
  /** Offers to save it with these picks. */
  cart?: Cart;
  onClose: () => void;
}

export default function ArticleSheet({ storeId, article, cart, onClose }: ArticleSheetProps) {
  const { t } = useTranslation();
  const query = useApiQuery(getArticle, { params: { storeId, id: article.id } });
  return (
    <Sheet
      open
      title={article.title}
      subtitle={t(`menu.kinds.${article.kind}`)}
      onClose={onClose}
      footer={
        cart && (
          <>
            <CartProblems cart={cart} />
            <SaveArticleButton wide cart={cart} article={article} />
          </>
        )
      }
    >
      <QueryState compact query={query}>
        {({ photo, body }) => (
          <>
            {photo && <Photo id={photo} size="full" className="aspect-[16/10] rounded-2xl" />}
            <Text className="leading-7">{body}</Text>
          </>
        )}
      </QueryState>
    </Sheet>
  );
}
