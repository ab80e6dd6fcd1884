import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';

import { completeCheckout } from '../../../actions/checkout.js';
import { ORDER_ROUTES } from '../../../routes/orders.js';

/** Returns `finishCheckout({ order, isReplay })`, which replaces the steps with the confirmation. */
export const useFinishCheckout = () => {
  const dispatch = useDispatch();
  const navigation = useNavigation();

  return params => {
    const [tabsRoute] = navigation.getState().routes;
    navigation.reset({
      index: 1,
      routes: [tabsRoute, { name: ORDER_ROUTES.ORDER_CONFIRMATION, params }],
    });
    return dispatch(completeCheckout(params.order));
  };
};
