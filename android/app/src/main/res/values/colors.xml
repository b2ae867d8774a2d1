<!-- From src/shared/theme/palette.json. -->
<resources>
    <color name="background">#FAFBFC</color>
    <color name="link">#1D4ED8</color>
    <color name="primary">#2563EB</color>
</resources>
