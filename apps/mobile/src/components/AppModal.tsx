import type { PropsWithChildren, ReactElement } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import Modal from 'react-native-modal';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { RADII, SPACING } from '../constants/theme.constants';
import { createThemedStyles } from '../contexts/ThemeContext';

export interface AppModalProps extends PropsWithChildren {
  variant: 'sheet' | 'dialog';
  isVisible: boolean;
  /** Called for the backdrop, Android's back button and the screen reader's escape gesture. */
  onClose(): void;
  /** Called after the closing animation. iOS cannot present another modal before then. */
  onHidden?(): void;
}

/** The only module that imports react-native-modal, which limits the React Native version. */
export function AppModal({
  variant,
  isVisible,
  onClose,
  onHidden,
  children,
}: AppModalProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const isSheet = variant === 'sheet';
  return (
    <Modal
      isVisible={isVisible}
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      onModalHide={onHidden}
      animationIn={isSheet ? 'slideInUp' : 'fadeIn'}
      animationOut={isSheet ? 'slideOutDown' : 'fadeOut'}
      backdropOpacity={0.5}
      deviceHeight={frame.height}
      statusBarTranslucent
      style={styles.modal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.frame,
          {
            paddingTop: insets.top + SPACING.md,
            justifyContent: isSheet ? 'flex-end' : 'center',
          },
        ]}
      >
        <View
          onAccessibilityEscape={onClose}
          style={[
            styles.panel,
            isSheet
              ? [styles.sheet, { paddingBottom: insets.bottom }]
              : styles.dialog,
          ]}
        >
          {children}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles(colors => ({
  modal: { margin: 0 },
  frame: { flex: 1, pointerEvents: 'box-none' },
  panel: { flexShrink: 1, backgroundColor: colors.card },
  sheet: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  dialog: {
    margin: SPACING.lg,
    borderRadius: RADII.dialog,
    borderWidth: 1,
    borderColor: colors.divider,
  },
}));
