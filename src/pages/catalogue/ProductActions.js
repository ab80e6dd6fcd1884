import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { setCartQuantity } from '../../actions/cart.js';
import { ORDER_ROUTES } from '../../routes/orders.js';
import { REMINDER_ROUTES } from '../../routes/reminders.js';
import { selectCartQuantity } from '../../selectors/cart.js';
import { AppText } from '../../widgets/AppText.js';
import { Button } from '../../widgets/Button.js';
import { CartQuantityControl } from '../../widgets/CartQuantityControl.js';
import { Row } from '../../widgets/Row.js';
import { getStockStatus, isAvailable } from './stockStatus.js';

/** The product page's footer: "Set reminder", and "Add to cart" or the quantity in the cart. */
export const ProductActions = ({ product }) => {
  const { t } = useTranslation('catalogue');
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const isInCart = useSelector(state => selectCartQuantity(state, product.id) > 0);

  return (
    <>
      {isInCart && (
        <Row justify="space-between">
          <AppText variant="strong">{t('product.inCart')}</AppText>
          <CartQuantityControl product={product} />
        </Row>
      )}
      <Row wrap gap="md">
        {['medicine', 'health'].includes(product.category) && (
          <Button
            fill
            variant="outlined"
            icon="alarm"
            label={t('product.setReminder')}
            onPress={() =>
              navigation.navigate(REMINDER_ROUTES.REMINDER_FORM, { productId: product.id })
            }
          />
        )}
        {isInCart ? (
          <Button
            fill
            label={t('product.viewCart')}
            onPress={() => navigation.navigate(ORDER_ROUTES.CART, undefined, { pop: true })}
          />
        ) : (
          <Button
            fill
            isDisabled={!isAvailable(product)}
            label={t(`product.${isAvailable(product) ? 'addToCart' : getStockStatus(product)}`)}
            onPress={() => dispatch(setCartQuantity({ product, quantity: 1 }))}
          />
        )}
      </Row>
    </>
  );
};
