import type { Consequence, Return } from '../../features/signups/own/cancelling';
import type { ClassSession } from '../../features/signups/own/sessions';
import type { RenderedPage } from '../frame/document';
import { sessionPage } from './session-page';
import { counted, Post, type View } from './shell';

interface Words {
  headline: string;
  text: string;
  /** They lose something by it. */
  costly?: boolean;
}

function wordsFor({ studio, formats }: View, consequence: Consequence): Words {
  const late = `It starts in less than ${counted(studio.notice_hours, 'hour')}.`;
  const freed = 'Your place is freed for someone else.';
  const { notice } = consequence;
  switch (consequence.held) {
    case 'term': {
      const stays = 'The rest of your term stays as it is.';
      if (consequence.makeUp) {
        return { headline: 'You will get a make-up', text: `Use it for another class. ${stays}` };
      }
      const limit = studio.make_ups_per_term;
      if (limit === 0) return { headline: 'Thank you for telling us', text: `${freed} ${stays}` };
      const why = notice ? `You have had this term's ${counted(limit, 'make-up')}.` : late;
      return { headline: 'No make-up this time', text: `${why} ${freed} ${stays}`, costly: true };
    }
    case 'make_up':
      return notice
        ? { headline: 'You get your make-up back', text: freed }
        : { headline: 'Your make-up will be spent', text: `${late} ${freed}`, costly: true };
    case 'pack':
      return { headline: 'Nothing comes off your pack', text: freed };
    case 'drop_in':
      if (Number(consequence.price) === 0)
        return { headline: 'There is nothing to pay', text: freed };
      return notice
        ? {
            headline: 'There is nothing to pay',
            text: `Anything you have paid for it stays on your account. ${freed}`,
          }
        : {
            headline: `The ${formats.price(consequence.price)} still stands`,
            text: `${late} ${freed}`,
            costly: true,
          };
  }
}

function step(
  view: View,
  session: ClassSession,
  question: string,
  { headline, text, costly }: Words,
  action: { to: string; label: string; leave: string } | undefined,
): RenderedPage {
  return sessionPage(
    view,
    session,
    question,
    <>
      <section class={costly ? 'card choice costly' : 'card choice'}>
        <h2>{headline}</h2>
        <p>{text}</p>
      </section>
      {action && (
        <Post view={view} to={action.to} fields={{ session_id: session.id }}>
          <button class="button main">{action.label}</button>
        </Post>
      )}
      <a class="button plain" href={view.home}>
        {action?.leave ?? 'Back to your page'}
      </a>
    </>,
  );
}

export function cancelPage(
  view: View,
  session: ClassSession,
  consequence: Consequence,
): RenderedPage {
  const action = { to: 'cancel', label: "I can't come", leave: 'Keep my place' };
  return step(view, session, "Can't come?", wordsFor(view, consequence), action);
}

export function returnPage(
  view: View,
  session: ClassSession,
  { full, makeUp }: Return,
): RenderedPage {
  const question = 'Coming after all?';
  const ask = `If you would still like to come, ask ${view.studio.name}.`;
  if (makeUp === 'spent') {
    const words = { headline: 'You have used the make-up for this class', text: ask, costly: true };
    return step(view, session, question, words, undefined);
  }
  if (full) {
    const words = {
      headline: 'Your place has been taken',
      text: `The class is full. ${ask}`,
      costly: true,
    };
    return step(view, session, question, words, undefined);
  }
  const text =
    makeUp === 'unspent'
      ? 'You give back the make-up that you got for it.'
      : 'It costs nothing more.';
  const action = { to: 'back', label: "I'm coming", leave: "I still can't come" };
  return step(view, session, question, { headline: 'There is room for you', text }, action);
}
