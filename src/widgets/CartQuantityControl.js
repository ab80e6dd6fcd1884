import { getLineProblem } from '@kushal/domain/orders/getLineProblem.js';
import { MAX_CART_QUANTITY } from '@kushal/domain/orders/limits.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { setCartQuantity } from '../actions/cart.js';
import { useToast } from '../hooks/useToast.js';
import { selectCartQuantity } from '../selectors/cart.js';
import { COLORS, COMPACT_CONTROL_HEIGHT, RADII, TOUCH_TARGET } from '../styles/tokens.js';
import { AppText } from './AppText.js';
import { Button } from './Button.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

const StepButton = ({ icon, label, onPress }) => (
  <Touchable
    aria-label={label}
    hitSlop={(TOUCH_TARGET - COMPACT_CONTROL_HEIGHT) / 2}
    onPress={onPress}
    style={styles.stepButton}
  >
    <Icon name={icon} size={20} color="surface" />
  </Touchable>
);

/** "Add", and then a stepper for the quantity in the cart. It is empty for an unavailable product. */
export const CartQuantityControl = ({ product, style }) => {
  const { t } = useTranslation('orders');
  const dispatch = useDispatch();
  const showToast = useToast();
  const quantity = useSelector(state => selectCartQuantity(state, product.id));
  const { name } = product;

  const changeQuantity = nextQuantity =>
    dispatch(setCartQuantity({ product, quantity: nextQuantity }));

  const increaseQuantity = () => {
    const maximum = Math.min(MAX_CART_QUANTITY, product.stock);
    if (quantity < maximum) changeQuantity(quantity + 1);
    else showToast({ message: t('cart.limitReached', { count: maximum }) });
  };

  const decreaseQuantity = () => {
    changeQuantity(quantity - 1);
    if (quantity > 1) return;
    showToast({
      message: t('cart.removed', { name }),
      actionLabel: t('actions.undo'),
      onAction: () => changeQuantity(1),
    });
  };

  if (quantity === 0) {
    return (
      !getLineProblem(product, 1) && (
        <Button
          isCompact
          variant="outlined"
          label={t('cart.add')}
          aria-label={t('cart.addLabel', { name })}
          onPress={() => changeQuantity(1)}
          style={[styles.addButton, style]}
        />
      )
    );
  }

  return (
    <View style={[styles.stepper, style]}>
      <StepButton
        icon="minus"
        label={t(quantity === 1 ? 'cart.removeLabel' : 'cart.decreaseLabel', { name })}
        onPress={decreaseQuantity}
      />
      <AppText
        variant="strong"
        color="surface"
        align="center"
        aria-live="polite"
        aria-label={t('cart.quantityLabel', { count: quantity })}
        style={styles.quantity}
      >
        {quantity}
      </AppText>
      <StepButton
        icon="plus"
        label={t('cart.increaseLabel', { name })}
        onPress={increaseQuantity}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  addButton: { minWidth: 72 },
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    borderRadius: RADII.control,
    backgroundColor: COLORS.primary,
  },
  stepButton: {
    width: COMPACT_CONTROL_HEIGHT,
    height: COMPACT_CONTROL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  quantity: { minWidth: 20 },
});
