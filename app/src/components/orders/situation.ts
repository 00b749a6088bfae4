import type { Order } from '@social-commerce/domain/orders/schemas';
import type { Party } from '@social-commerce/domain/orders/steps';

import type { NoticeTone } from '@/components/ui/Notice';
import { formatDay } from '@/lib/dates';

import { otherName } from './orderWords';

interface Situation {
  tone: NoticeTone;
  title: string;
  message: string;
}

function cancellation(order: Order, role: Party): Situation {
  const { movedBy, reason } = order;
  if (movedBy === 'timer') {
    return {
      tone: 'warning',
      title: 'This order lapsed',
      message: 'Nobody moved it on, so it was cancelled.',
    };
  }
  const who = movedBy === role ? 'You' : movedBy === 'moderator' ? 'A moderator' : otherName(order, role);
  return {
    tone: 'warning',
    title: `${who} cancelled this order`,
    message: reason ? `Reason: ${reason}` : 'There is nothing more to do.',
  };
}

/** Where the order stands, and what happens next, in this party's terms. */
export function situationOf(order: Order, role: Party): Situation {
  const other = otherName(order, role);
  const pickup = order.delivery === 'pickup';
  const due = order.dueAt ? formatDay(order.dueAt) : '';
  const say = (buyer: [string, string], seller: [string, string], tone: NoticeTone = 'info'): Situation => {
    const [title, message] = role === 'buyer' ? buyer : seller;
    return { tone, title, message };
  };
  if (order.awaitsStock) {
    return say(
      ['Not enough left for now', `${other} can accept if more comes in by ${due}. You can wait, or cancel.`],
      ['Not enough left', `Open the listing to restock it, or decline. The order lapses on ${due}.`],
      'warning',
    );
  }
  if (order.awaitsCheck) {
    return {
      tone: 'warning',
      title: 'Your listing needs a check',
      message: `Its words suggest goods for adults. Change them, or wait for a moderator to clear it. The order lapses on ${due}.`,
    };
  }
  if (order.awaitsAddress) {
    return say(
      ['Add your address', `${other} can't accept until you do. The order lapses on ${due}.`],
      ['Waiting for an address', `You can accept once ${other} adds one. The order lapses on ${due}.`],
      'warning',
    );
  }
  switch (order.status) {
    case 'placed':
      return say(
        ['Waiting for the seller', `${other} has until ${due} to accept. Until then you can cancel.`],
        [
          'Waiting for you',
          `Accept by ${due}, or it lapses.${order.location ? ` Accepting shows ${other} your exact pin.` : ''}`,
        ],
      );
    case 'accepted':
      return say(
        ['It is yours', `${other} is getting it ready. If it isn't ready by ${due}, the order lapses.`],
        ['Get it ready', `Mark it ready by ${due}, or the order lapses.`],
      );
    case 'ready':
      return say(
        pickup
          ? ['Ready to pick up', `Agree a time with ${other}, and look it over before you pay.`]
          : ['On its way', `${other} will mark it delivered when it arrives.`],
        ['Hand it over', `Mark it delivered once ${other} has it.`],
      );
    case 'delivered':
      return say(
        ['Did you get it?', `Confirm to complete the order. It completes by itself on ${due}.`],
        ['Waiting for the buyer', `It completes when ${other} confirms, or by itself on ${due}.`],
      );
    case 'completed':
      return {
        tone: 'success',
        title: order.movedBy === 'moderator' ? 'Completed by a moderator' : 'All done',
        message: order.reason ?? 'This order is complete.',
      };
    case 'cancelled':
      return cancellation(order, role);
  }
}
