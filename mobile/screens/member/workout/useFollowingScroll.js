import {useEffect, useMemo, useRef} from 'react';

const MARGIN = 12;

const placeOf = (view, content) =>
  new Promise(resolve =>
    view.measureLayout(content, (x, top, width, height) => resolve({top, height})),
  );

/**
 * Scrolls a newly opened card to the top, and keeps the row being edited in view when the timer or
 * the keyboard takes room. Returns the ScrollView's props, and refs for its content, card and row.
 */
export function useFollowingScroll(cardId, rowId) {
  const scroll = useMemo(() => {
    const [scrollRef, contentRef, cardRef, rowRef] = [0, 1, 2, 3].map(() => ({current: null}));
    const view = {offset: 0, height: 0, opensCard: false};

    async function follow() {
      if (!cardRef.current || view.height === 0) {
        return;
      }
      const [card, row] = await Promise.all(
        [cardRef.current, rowRef.current].map(each => each && placeOf(each, contentRef.current)),
      );
      let y = view.opensCard ? card.top - MARGIN : view.offset;
      if (row) {
        y = Math.min(row.top - MARGIN, Math.max(y, row.top + row.height + MARGIN - view.height));
      }
      view.opensCard = false;
      if (y !== view.offset) {
        view.offset = y;
        scrollRef.current?.scrollTo({y});
      }
    }

    const scrollProps = {
      ref: scrollRef,
      scrollEventThrottle: 100,
      onScroll: ({nativeEvent}) => (view.offset = nativeEvent.contentOffset.y),
      onLayout({nativeEvent}) {
        view.height = nativeEvent.layout.height;
        follow();
      },
    };
    return {scrollProps, contentRef, cardRef, rowRef, view, follow};
  }, []);

  const shownCardId = useRef(null);
  useEffect(() => {
    scroll.view.opensCard ||= shownCardId.current !== cardId;
    shownCardId.current = cardId;
    scroll.follow();
  }, [scroll, cardId, rowId]);

  return scroll;
}
