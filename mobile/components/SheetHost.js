import {KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {COLUMN_WIDTH, GUTTER, RADIUS, themedStyles} from '../src/theme';
import {Coverable} from './Coverable';
import {IconButton} from './IconButton';
import {Fill, Row} from './Layout';
import {Text} from './Text';
import {ToastHost} from './ToastHost';
import {closeSheet, useSheet} from './sheet';

/** Shows the current sheet, and the current toast above it. */
export function SheetHost() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheet = useSheet(state => state.sheet);
  if (!sheet) {
    return <ToastHost />;
  }

  function dismiss() {
    closeSheet();
    sheet.onDismiss?.();
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={sheet.title}
      onRequestClose={dismiss}>
      {/* A modal lies above the whole app, and so above its cover. */}
      <Coverable>
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.backdrop, {paddingTop: insets.top + 24}]}>
          <Pressable
            accessible={false}
            tabIndex={-1}
            style={StyleSheet.absoluteFill}
            onPress={dismiss}
          />
          <View
            key={sheet.key}
            style={[styles.sheet, sheet.tall && styles.tall, {paddingBottom: insets.bottom}]}>
            <View style={styles.handle} />
            <Row style={styles.heading}>
              <Fill>
                <Text variant="title" role="heading" aria-level={2} numberOfLines={3}>
                  {sheet.title}
                </Text>
              </Fill>
              <IconButton icon="close" tone="secondary" label="Close" onPress={dismiss} />
            </Row>
            {sheet.tall ? (
              sheet.content
            ) : (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}>
                {sheet.content}
              </ScrollView>
            )}
          </View>
          <ToastHost />
        </KeyboardAvoidingView>
      </Coverable>
    </Modal>
  );
}

const useStyles = themedStyles(colors => ({
  backdrop: {
    flex: 1,
    justifyContent: 'flex-end',
    alignItems: 'center',
    backgroundColor: colors.backdrop,
  },
  sheet: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.card,
  },
  tall: {flex: 1},
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: 8,
    borderRadius: 2,
    backgroundColor: colors.fieldLine,
  },
  heading: {paddingLeft: GUTTER, paddingRight: 6, paddingVertical: 4},
  content: {gap: 12, paddingHorizontal: GUTTER, paddingBottom: GUTTER},
}));
