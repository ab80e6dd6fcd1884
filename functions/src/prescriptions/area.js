export const prescriptionsArea = { callables: {} };
