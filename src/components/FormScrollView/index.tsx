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

interface FormScroller {
  revealInvalidField(field: View): void;
  /** Keeps `field` in view while the viewport is resized, until the returned function is called. */
  trackFocusedField(field: View): () => void;
}

const FormScrollerContext = createContext<FormScroller | null>(null);

export interface FormScrollViewProps extends ScrollViewProps {
  ref?: Ref<ScrollView | null>;
}

/** A ScrollView that reveals the first invalid Field after a submission, and the focused Field when the keyboard opens. */
export function FormScrollView({
  ref,
  onLayout,
  onScroll,
  ...scrollProps
}: FormScrollViewProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const offsetRef = useRef(0);
  const focusedFieldRef = useRef<View>(null);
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

  const [scroller] = useState<FormScroller>(() => ({
    // Fields report in document order, so the leading call of a batch is the first invalid field.
    revealInvalidField: debounce(scrollToField, VALIDATION_BATCH_MS, {
      edges: ['leading'],
    }),
    trackFocusedField: field => {
      focusedFieldRef.current = field;
      return () => {
        focusedFieldRef.current = null;
      };
    },
  }));

  return (
    <FormScrollerContext value={scroller}>
      <ScrollView
        indicatorStyle="white"
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={SCROLL_THROTTLE_MS}
        {...scrollProps}
        ref={scrollRef}
        onLayout={event => {
          if (focusedFieldRef.current) {
            scrollToField(focusedFieldRef.current);
          }
          onLayout?.(event);
        }}
        onScroll={event => {
          offsetRef.current = event.nativeEvent.contentOffset.y;
          onScroll?.(event);
        }}
      />
    </FormScrollerContext>
  );
}

/** Returns a ref for a view that the enclosing FormScrollView reveals when `isInvalid` becomes true, and keeps above the keyboard while `isFocused`. */
export function useScrollIntoView(
  isInvalid: boolean,
  isFocused: boolean,
): RefObject<View | null> {
  const scroller = useContext(FormScrollerContext);
  const fieldRef = useRef<View>(null);
  useEffect(() => {
    if (isInvalid && fieldRef.current) {
      scroller?.revealInvalidField(fieldRef.current);
    }
  }, [isInvalid, scroller]);
  useEffect(
    () =>
      isFocused && fieldRef.current
        ? scroller?.trackFocusedField(fieldRef.current)
        : undefined,
    [isFocused, scroller],
  );
  return fieldRef;
}
