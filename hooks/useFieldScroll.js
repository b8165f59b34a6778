import { useRef } from 'react';

/**
 * Scrolls a form to a named field. `scrollRef` goes on the scroll view,
 * `contentRef` on its content, and `registerField` receives each field's view.
 */
export default function useFieldScroll() {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const viewsByName = useRef({});

  function registerField(name, view) {
    viewsByName.current[name] = view;
  }

  function scrollToField(name) {
    viewsByName.current[name]?.measureLayout(contentRef.current, (_, y) =>
      scrollRef.current?.scrollTo({ y }),
    );
  }

  return { scrollRef, contentRef, registerField, scrollToField };
}
