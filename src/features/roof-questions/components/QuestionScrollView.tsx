import {
  createContext,
  useCallback,
  useRef,
  type ComponentRef,
  type PropsWithChildren,
} from 'react';
import { ScrollView, View } from 'react-native';

import { FORM_SCROLL_PROPS } from '../../../shared/ui';

const SCROLL_MARGIN = 24;

export type ViewRef = ComponentRef<typeof View>;

export const ScrollToViewContext = createContext<((view: ViewRef) => void) | null>(null);
ScrollToViewContext.displayName = 'ScrollToViewContext';

/** Lets a question scroll itself into view. Focus cannot do that for chips and steppers. */
export function QuestionScrollView({ children }: PropsWithChildren) {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const contentRef = useRef<ViewRef>(null);
  const scrollToView = useCallback((view: ViewRef) => {
    if (contentRef.current) {
      view.measureLayout(contentRef.current, (_left, top) =>
        scrollViewRef.current?.scrollTo({ y: Math.max(0, top - SCROLL_MARGIN) }),
      );
    }
  }, []);

  return (
    <ScrollView ref={scrollViewRef} {...FORM_SCROLL_PROPS}>
      <View ref={contentRef} collapsable={false} className="gap-3 px-5 pb-10 pt-4">
        <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
      </View>
    </ScrollView>
  );
}
