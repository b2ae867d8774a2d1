<resources>
    <color name="background">#0F172A</color>
    <color name="link">#93C5FD</color>
</resources>
