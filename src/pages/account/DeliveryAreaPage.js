import { AreaForm } from './AreaForm.js';

export const DeliveryAreaPage = ({ navigation }) => <AreaForm onDone={navigation.goBack} />;
