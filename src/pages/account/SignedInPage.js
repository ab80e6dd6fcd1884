import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** What the SignIn route shows once `AccountGate` has signed the user in: it closes itself. */
export const SignedInPage = () => {
  const navigation = useNavigation();
  useEffect(() => navigation.goBack(), [navigation]);
  return null;
};
