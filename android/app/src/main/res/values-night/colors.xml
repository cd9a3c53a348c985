<resources>
    <color name="page">#040B11</color>
</resources>
