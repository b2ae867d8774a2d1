#!/bin/sh
if [ "$1" = --no-ocr ]; then reason=ocr_required; else reason=unreadable; fi
printf '{"page_count": 1, "kind": "failed", "failure_reason": "%s"}\n' "$reason"
