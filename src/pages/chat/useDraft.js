import { useEffect, useEffectEvent, useState } from 'react';
import { useDispatch, useStore } from 'react-redux';

import { saveDraft } from '../../actions/chat.js';
import { selectDraft } from '../../selectors/chat.js';

const SAVE_DELAY_MS = 500;

/** Like `useState` for a thread's draft, which is stored after a pause in typing and on unmount. */
export const useDraft = threadId => {
  const store = useStore();
  const dispatch = useDispatch();
  const [text, setText] = useState(() => selectDraft(store.getState(), threadId));
  const storeText = useEffectEvent(() => dispatch(saveDraft(threadId, text)));

  useEffect(() => {
    // A sent draft is cleared at once, so that a restart cannot bring it back.
    const timer = setTimeout(() => storeText(), text ? SAVE_DELAY_MS : 0);
    return () => clearTimeout(timer);
  }, [text]);
  useEffect(() => () => storeText(), []);

  return [text, setText];
};
