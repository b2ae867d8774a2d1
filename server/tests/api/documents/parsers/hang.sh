#!/bin/sh
echo "progress 4 6" >&2
exec sleep 60
