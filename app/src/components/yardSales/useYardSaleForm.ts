import { readTypedAmount } from '@social-commerce/domain/money/typed-amount';
import type { YardSale } from '@social-commerce/domain/yard-sales/endpoints';
import { newYardSaleSchema, type NewYardSale } from '@social-commerce/domain/yard-sales/new-yard-sale';
import { useEffect, useState } from 'react';

import { newClientId } from '@/api/clientId';
import { wasAlreadyRemoved } from '@/api/errors';
import { useCreateYardSaleMutation } from '@/api/yardSales';
import { discardPhotos, uploadPhoto } from '@/components/media/photos';
import { useSchemaForm, type SchemaForm } from '@/hooks/useSchemaForm';
import { useToast } from '@/hooks/useToast';
import { useAppDispatch, useAppSelector } from '@/redux/hooks';
import { yardSaleDraftKept, type YardSaleDraft } from '@/redux/yardSaleDraftSlice';

export type YardSaleFormState = SchemaForm<YardSaleDraft>;

export function blankYardSale(): YardSaleDraft {
  return { clientId: newClientId(), lots: [], auctionDays: 3, deliveryOptions: ['pickup'], location: null };
}

function holds(sale: YardSale, sent: NewYardSale['lots'][number] | undefined): boolean {
  return sale.lots.some((lot) => lot.title === sent?.title && lot.startBid === sent.startBid);
}

/** Every change is saved on the device, so thirty lots outlive a closed app. */
export function useYardSaleForm(currency: string, onPublished: (id: string) => void): YardSaleFormState {
  const dispatch = useAppDispatch();
  const toast = useToast();
  const [createYardSale] = useCreateYardSaleMutation();
  const saved = useAppSelector((state) => state.yardSaleDraft);
  const [initialValues] = useState(() => saved ?? blankYardSale());

  const form: YardSaleFormState = useSchemaForm({
    schema: newYardSaleSchema,
    initialValues,
    toInput: (values) => ({
      ...values,
      lots: values.lots.map(({ title, startBid }) => ({
        title,
        startBid: readTypedAmount(startBid, currency).amount,
      })),
    }),
    async onSubmit(body, { values }): Promise<void> {
      const urls = await Promise.all(values.lots.map(async ({ photo }) => photo && uploadPhoto(photo)));
      const lots = body.lots.map((lot, index) => ({ ...lot, photoUrl: urls[index] }));
      const sale = await createYardSale({ body: { ...body, lots } })
        .unwrap()
        .catch((thrown: unknown) => {
          if (wasAlreadyRemoved(thrown)) form.set('clientId', newClientId());
          throw thrown;
        });
      // A try whose answer was lost may have gone through, and then that is the one that stands.
      const left = values.lots.filter((_, index) => !holds(sale, lots[index]));
      if (left.length > 0)
        toast('Your earlier try was published. Lots changed since then are still a draft.', 'danger');
      dispatch(
        yardSaleDraftKept(left.length > 0 ? { ...values, clientId: newClientId(), lots: left } : null),
      );
      onPublished(sale.id);
      discardPhotos(values.lots.map((lot) => (left.includes(lot) ? null : lot.photo)));
    },
  });

  const { values } = form;
  useEffect(() => {
    dispatch(yardSaleDraftKept(values));
  }, [dispatch, values]);
  return form;
}
