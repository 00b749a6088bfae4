import { restrictedGoodsIn } from '@social-commerce/domain/goods/recognise';
import type { Category } from '@social-commerce/domain/listings/kinds';
import { useMemo, type ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import { useMe } from '@/hooks/useSession';

interface Props {
  category: Category | undefined;
  title: string;
  description: string;
}

/** Tells the seller, before publishing, that these words will hide the listing from teens. */
export function GoodsWarning({ category, title, description }: Props): ReactElement | null {
  const { seeAdultGoods } = useMe().abilities;
  const mentions = useMemo(
    () => restrictedGoodsIn(category, [title, description]),
    [category, title, description],
  );
  const mention = mentions.find(({ kind }) => kind === 'banned') ?? mentions[0];
  if (!mention) return null;

  const adultAdvice = seeAdultGoods
    ? 'If it is alcohol or a blade, choose that category.'
    : 'Only adults can sell alcohol and blades.';
  const advice =
    mention.kind === 'banned' ? 'Nobody may sell firearms, drugs, tobacco or vapes here.' : adultAdvice;
  const otherwise = seeAdultGoods
    ? 'go ahead: under-18s will see it once a moderator has checked.'
    : 'use other words, or a moderator must check it before you can accept an order.';
  return (
    <Notice
      tone="warning"
      title={`This mentions “${mention.term}”`}
      message={`${advice} If it is something else, ${otherwise}`}
    />
  );
}
