import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, useState, type ReactElement } from 'react';
import type { ScrollViewProps } from 'react-native';
import { ScreenScrollView } from '../../components/ScreenScrollView';

interface DetailScrollViewProps extends ScrollViewProps {
  title: string;
  /** The scroll offset at which the page's own title leaves the screen. */
  titleOffset: number;
}

/** Shows `title` in the navigation bar while the page is scrolled past `titleOffset`. */
export function DetailScrollView({
  title,
  titleOffset,
  ...scrollViewProps
}: DetailScrollViewProps): ReactElement {
  const navigation = useNavigation();
  const [isTitleHidden, setTitleHidden] = useState(false);

  useLayoutEffect(() => {
    navigation.setOptions({ title: isTitleHidden ? title : '' });
  }, [isTitleHidden, navigation, title]);

  return (
    <ScreenScrollView
      scrollEventThrottle={16}
      onScroll={event =>
        setTitleHidden(event.nativeEvent.contentOffset.y > titleOffset)
      }
      {...scrollViewProps}
    />
  );
}
