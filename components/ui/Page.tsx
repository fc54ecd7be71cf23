import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { createContext, useContext, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Header, TabHeader } from './Header';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from './keyboardController';
import { SCROLL_KEYBOARD_PROPS } from './keyboardProps';

const GUTTER = 16;

/** The header action of a page that names none: the bell, once the user is signed in. */
export const DefaultHeaderActionContext = createContext<ReactNode>(null);

interface PageProps {
  title?: string;
  /** Icon buttons at the right of the header. */
  actions?: ReactNode;
  onBack?: () => void;
  /** Replaces the standard header. */
  header?: ReactNode;
  /** Stays fixed below the header: a search field, filters or a date pager. */
  toolbar?: ReactNode;
  /** Stays fixed at the bottom, above the keyboard: the page's main action. */
  footer?: ReactNode;
  /** `scroll` pads and scrolls the content. `fill` is for content that scrolls itself. */
  layout?: 'scroll' | 'fill';
  /** Uses the width of a large window instead of a phone-like column. */
  isWide?: boolean;
  children: ReactNode;
}

/** The frame of every screen: safe areas, header, keyboard handling and the bottom action. */
export function Page({
  title = '',
  actions,
  onBack,
  header,
  toolbar,
  footer,
  layout = 'scroll',
  isWide = false,
  children,
}: PageProps): ReactNode {
  const insets = useSafeAreaInsets();
  const defaultAction = useContext(DefaultHeaderActionContext);
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const [footerHeight, setFooterHeight] = useState(0);
  const isTab = tabBarHeight !== undefined;
  const StandardHeader = isTab ? TabHeader : Header;

  const footerView = footer ? (
    <View
      className="bg-white px-4 py-3"
      onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
      <View className="w-full max-w-page gap-2 self-center">{footer}</View>
    </View>
  ) : null;

  return (
    <View
      className="flex-1 bg-white"
      style={{ paddingTop: insets.top, paddingBottom: isTab ? 0 : insets.bottom }}>
      <KeyboardAvoidingView behavior="padding" enabled={layout === 'fill'} style={{ flex: 1 }}>
        <View className={`w-full flex-1 self-center ${isWide ? 'max-w-wide' : 'max-w-page'}`}>
          {header ?? (
            <StandardHeader
              title={title}
              actions={actions === undefined ? defaultAction : actions}
              onBack={onBack}
            />
          )}
          {toolbar ? <View className="gap-3 px-4 pb-3">{toolbar}</View> : null}
          {layout === 'fill' ? (
            <>
              <View className="flex-1">{children}</View>
              {footerView}
            </>
          ) : (
            <>
              <KeyboardAwareScrollView
                tabIndex={0}
                bottomOffset={footerHeight + 2 * GUTTER}
                {...SCROLL_KEYBOARD_PROPS}
                contentContainerStyle={{ flexGrow: 1 }}>
                <View className="grow gap-4 px-4 pb-6 pt-1">{children}</View>
              </KeyboardAwareScrollView>
              <KeyboardStickyView offset={{ opened: tabBarHeight ?? insets.bottom }}>
                {footerView}
              </KeyboardStickyView>
            </>
          )}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}
