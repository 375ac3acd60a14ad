import { useEffect, useState } from 'react';
import type { PanelState } from '../../server/panel';
import type { PhoneLink } from '../connect';

const POLL_MS = 500;

export function usePanel(link: PhoneLink) {
  const [calls] = useState(() => link.remote('panel'));
  const [state, setState] = useState<PanelState>();
  const [outcome, setOutcome] = useState('');

  useEffect(() => {
    const refresh = () => void calls.state().then(setState);
    const timer = setInterval(refresh, POLL_MS);
    refresh();
    return () => clearInterval(timer);
  }, [calls]);

  /** Shows what an action has changed, and says that it is done. */
  async function act(action: Promise<unknown>, done = '') {
    setOutcome(
      await action.then(
        () => done,
        (error: Error) => `That failed: ${error.message}`,
      ),
    );
    setState(await calls.state());
  }

  return { calls, state, outcome, setOutcome, act };
}
