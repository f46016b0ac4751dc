import {debounce} from 'es-toolkit';
import {
  createContext,
  useContext,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type Ref,
  type RefObject,
} from 'react';
import {ScrollView, type ScrollViewProps, type View} from 'react-native';

const FIELD_MARGIN = 16;
const SCROLL_THROTTLE_MS = 50;
const VALIDATION_BATCH_MS = 50;

const ScrollIntoViewContext = createContext<((field: View) => void) | null>(
  null,
);

export interface FormScrollViewProps extends ScrollViewProps {
  ref?: Ref<ScrollView | null>;
}

/** A ScrollView that brings the first invalid Field into view, so that a rejected submission is never silent. */
export function FormScrollView({
  ref,
  onScroll,
  ...scrollProps
}: FormScrollViewProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const offsetRef = useRef(0);
  useImperativeHandle<ScrollView | null, ScrollView | null>(
    ref,
    () => scrollRef.current,
  );

  function scrollToField(field: View): void {
    scrollRef.current
      ?.getNativeScrollRef()
      ?.measureInWindow(
        (_viewportX, viewportY, _viewportWidth, viewportHeight) => {
          field.measureInWindow((_fieldX, fieldY, _fieldWidth, fieldHeight) => {
            const top = fieldY - viewportY;
            if (top < 0 || top + fieldHeight > viewportHeight) {
              scrollRef.current?.scrollTo({
                y: offsetRef.current + top - FIELD_MARGIN,
              });
            }
          });
        },
      );
  }

  // Fields report in document order, so the leading call of a batch is the first invalid field.
  const [scrollToFirstField] = useState(() =>
    debounce(scrollToField, VALIDATION_BATCH_MS, {edges: ['leading']}),
  );

  return (
    <ScrollIntoViewContext value={scrollToFirstField}>
      <ScrollView
        indicatorStyle="white"
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={SCROLL_THROTTLE_MS}
        {...scrollProps}
        ref={scrollRef}
        onScroll={event => {
          offsetRef.current = event.nativeEvent.contentOffset.y;
          onScroll?.(event);
        }}
      />
    </ScrollIntoViewContext>
  );
}

/** Returns a ref for a view that the enclosing FormScrollView reveals when `isInvalid` becomes true. */
export function useScrollIntoView(isInvalid: boolean): RefObject<View | null> {
  const scrollToField = useContext(ScrollIntoViewContext);
  const fieldRef = useRef<View>(null);
  useEffect(() => {
    if (isInvalid && fieldRef.current) {
      scrollToField?.(fieldRef.current);
    }
  }, [isInvalid, scrollToField]);
  return fieldRef;
}
