error-image_too_large = This picture is larger than 64 megapixels. Take it again at the camera’s standard size.
error-image_unreadable = We couldn’t open this picture. Choose another JPEG or PNG, or take it again.
