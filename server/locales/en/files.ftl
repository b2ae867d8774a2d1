error-file_empty = The file is empty. Download it again or ask for a new copy.
error-file_is_heic = This photo is in HEIC format. Pick it from the camera roll instead of Files, or set the iPhone’s Settings > Camera > Formats to Most Compatible.
error-file_too_large = The file is larger than 25 MB. Ask for a smaller copy, or take photos of the pages.
error-file_type_unsupported = Only PDF, JPEG and PNG files work here.
