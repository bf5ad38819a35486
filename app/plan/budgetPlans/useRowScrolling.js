import { useEffect, useEffectEvent, useRef, useState } from 'react';

/** Scrolls the plan form's list to a row on request, and to the first error after an invalid submit. */
export function useRowScrolling(listRef, { errors, invalidSubmitCount }, rows) {
  const headerHeightRef = useRef(0);
  // The request waits in state, because a new row exists only after the next render.
  const [request, setRequest] = useState(null);

  const scrollToRow = useEffectEvent((targetId) => {
    const index = rows.findIndex((row) => row.targetId === targetId);
    if (index === -1) listRef.current.scrollToOffset({ offset: 0 });
    else listRef.current.scrollToIndex({ index, viewPosition: 0.5 });
  });

  const scrollToFirstError = useEffectEvent(() => {
    const hasHeaderError = errors.name || errors.periodStart || errors.periodEnd;
    const invalidRow = rows.find((row) => errors[`amountTexts.${row.targetId}`]);
    scrollToRow(hasHeaderError ? null : invalidRow?.targetId);
  });

  useEffect(() => {
    if (request) scrollToRow(request.targetId);
  }, [request]);

  useEffect(() => {
    if (invalidSubmitCount > 0) scrollToFirstError();
  }, [invalidSubmitCount]);

  return {
    revealRow: (targetId) => setRequest({ targetId }),
    handleHeaderLayout({ nativeEvent }) {
      headerHeightRef.current = nativeEvent.layout.height;
    },
    /** A row that has never been rendered has no measured offset, so this estimates it. */
    handleScrollFailure({ index, averageItemLength }) {
      const offset = headerHeightRef.current + (index - 1) * averageItemLength;
      listRef.current.scrollToOffset({ offset, animated: false });
    },
  };
}
