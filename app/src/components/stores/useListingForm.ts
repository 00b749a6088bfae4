import { editedListingSchema, newListingSchema } from '@social-commerce/domain/listings/new-listing';
import type { Listing } from '@social-commerce/domain/listings/schemas';
import { useEffect, useRef, useState } from 'react';
import { newClientId } from '@/api/clientId';
import { wasAlreadyRemoved } from '@/api/errors';
import { discardPhotos, startUpload, uploadPhotos } from '@/components/media/photos';
import { useSchemaForm, type SchemaForm } from '@/hooks/useSchemaForm';
import { useMe } from '@/hooks/useSession';
import { useThinkAgain } from '@/hooks/useThinkAgain';
import { useAppDispatch, useAppSelector } from '@/redux/hooks';
import {
  draftKey,
  listingDraftDropped,
  listingDraftSaved,
  type DraftOrigin,
} from '@/redux/listingDraftsSlice';
import { readQuantity, typedOver, withinAbilities, type ListingValues } from './listingValues';
import { useSaveListing } from './useSaveListing';

export type ListingFormState = SchemaForm<ListingValues>;

export interface ListingFormOptions {
  origin: DraftOrigin;
  /** What the form holds before the seller types. */
  start: ListingValues;
  editing?: Listing;
  currency: string;
  onSaved: (id: string) => void;
}

interface DraftedForm {
  form: ListingFormState;
  hasDraft: boolean;
  /** The form opened with a draft from an earlier visit. */
  resumed: boolean;
  discardDraft: () => void;
}

/** The listing form, which keeps a draft of whatever is typed until it is saved or discarded. */
export function useListingForm(options: ListingFormOptions): DraftedForm {
  const { abilities } = useMe();
  const dispatch = useAppDispatch();
  const save = useSaveListing(options.editing);
  const draft = useAppSelector((state) => state.listingDrafts[draftKey(options.origin)]);
  const [{ origin, start, restored }] = useState(() => ({
    origin: options.origin,
    start: withinAbilities(options.start, abilities),
    restored: withinAbilities({ ...options.start, ...draft?.typed }, abilities),
  }));
  const [resumed, setResumed] = useState(draft !== undefined);
  const [clientId, setClientId] = useState(() => draft?.clientId ?? newClientId());
  const saved = useRef(false);

  const thinkAgain = useThinkAgain();
  const form = useSchemaForm({
    schema: options.editing ? editedListingSchema : newListingSchema,
    initialValues: restored,
    amounts: ['price', 'startBid', 'buyNowPrice'],
    currency: options.currency,
    toInput: (values) => ({
      ...values,
      quantity: values.type === 'auction' ? 1 : readQuantity(values.quantity),
    }),
    async onSubmit(terms, { values }): Promise<void> {
      if (!(await thinkAgain(terms.title, terms.description))) return;
      const id = await save({ ...terms, photoUrls: await uploadPhotos(values.photos) }, clientId).catch(
        (thrown: unknown) => {
          if (wasAlreadyRemoved(thrown)) setClientId(newClientId());
          throw thrown;
        },
      );
      if (id === undefined) return setClientId(newClientId());
      saved.current = true;
      dispatch(listingDraftDropped(origin));
      options.onSaved(id);
      discardPhotos(values.photos);
    },
  });

  const { values } = form;
  useEffect(() => {
    if (saved.current) return;
    const typed = typedOver(start, values);
    const untouched = Object.keys(typed).length === 0;
    dispatch(
      untouched
        ? listingDraftDropped(origin)
        : listingDraftSaved({ origin, title: values.title, typed, clientId }),
    );
  }, [dispatch, origin, start, values, clientId]);

  useEffect(() => restored.photos.forEach(startUpload), [restored]);

  function discardDraft(): void {
    dispatch(listingDraftDropped(origin));
    form.reset(start);
    setResumed(false);
    setClientId(newClientId());
    discardPhotos(values.photos);
  }

  return { form, hasDraft: draft !== undefined, resumed, discardDraft };
}
