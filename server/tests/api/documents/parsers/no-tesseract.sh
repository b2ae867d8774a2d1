#!/bin/sh
echo '{"page_count": 1, "kind": "failed", "failure_reason": "ocr_required"}'
