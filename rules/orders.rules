    // Orders

    // The id holds the owner and the product, so a cart has one line for each product.
    function isValidCartItem(itemId, item) {
      return hasExactFields(['userId', 'productId', 'qty'])
        && isText(item.productId, 200)
        && itemId == item.userId + '_' + item.productId
        && isIntegerBetween(item.qty, 1, 10);
    }

    match /cartItems/{itemId} {
      allow read: if ownsStored();
      allow create, update: if isOwnerWrite() && isValidCartItem(itemId, request.resource.data);
      allow delete: if isOwnerDelete();
    }

    match /orders/{orderId} {
      allow read: if ownsStored() || isOperator();
    }
