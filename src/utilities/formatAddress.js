export const formatAddress = ({ line, pinCode }) => `${line} ${pinCode}`;
